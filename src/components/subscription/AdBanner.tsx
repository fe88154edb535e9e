import { createElement } from 'react';
import { getServices } from '@/store/servicesStore';
import { useIsSubscriber } from '@/store/subscriptionStore';

export function AdBanner() {
  const isSubscriber = useIsSubscriber();
  const banner = isSubscriber ? null : getServices().adSlot?.getBanner('free');
  return banner ? createElement(banner) : null;
}
