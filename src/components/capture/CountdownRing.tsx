import { Canvas, Path } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { COUNTDOWN_MS } from '@/core/capture';

interface CountdownRingProps {
  isRunning: boolean;
  size: number;
  strokeWidth: number;
  color: string;
}

// The ring shows the time that is left, so it also runs when motion is reduced.
const TIMING = { duration: COUNTDOWN_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

export default function CountdownRing({ isRunning, size, strokeWidth, color }: CountdownRingProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(isRunning ? withTiming(1, TIMING) : 0), [progress, isRunning]);

  const radius = (size - strokeWidth) / 2;
  const arc = `a ${radius} ${radius} 0 0 1 0`;
  const clockwiseCircle = `M ${size / 2} ${strokeWidth / 2} ${arc} ${2 * radius} ${arc} ${-2 * radius}`;
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Path
        path={clockwiseCircle}
        end={progress}
        color={color}
        style="stroke"
        strokeWidth={strokeWidth}
      />
    </Canvas>
  );
}
