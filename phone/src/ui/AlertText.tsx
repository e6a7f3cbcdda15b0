import { type ComponentProps, type ReactNode, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { CoveredContext } from './Overlay';
import { Text } from './Text';

/** Text that a screen reader says as it appears. On a phone, the role alone does not do that. */
export function AlertText(props: Omit<ComponentProps<typeof Text>, 'role'>): ReactNode {
  const words = String(props.children);
  const isCovered = use(CoveredContext);
  useEffect(() => {
    if (!isCovered) AccessibilityInfo.announceForAccessibility(words);
  }, [words, isCovered]);
  return <Text {...props} role="alert" />;
}
