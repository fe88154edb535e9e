import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListRow, Sheet, Touchable } from '@/components/ui';
import { SCAN_ORDERS, type ScanOrder } from '@/db/library';
import { messages } from '@/i18n';
import { useLibraryViewStore } from '@/store/libraryViewStore';
import { TOUCH_TARGET } from '@/theme';

export function SortButton() {
  const { sortBy, orders } = messages.library;
  const currentOrder = useLibraryViewStore((state) => state.order);
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(order: ScanOrder) {
    useLibraryViewStore.setState({ order });
    setIsOpen(false);
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.button}>
        <AppText variant="bodySmall" color="onBrand" maxFontSizeMultiplier={1.2}>
          {sortBy}
        </AppText>
        <AppText variant="labelLarge" color="onBrand" maxFontSizeMultiplier={1.2}>
          {orders[currentOrder]}
        </AppText>
        <Icon name="chevron-down" size={14} color="onBrand" />
      </Touchable>
      {isOpen && (
        <Sheet title={sortBy} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={sortBy} style={styles.options}>
            {SCAN_ORDERS.map((order) => (
              <ListRow
                key={order}
                title={orders[order]}
                selected={order === currentOrder}
                onPress={() => handleSelect(order)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
  options: { gap: 8 },
});
