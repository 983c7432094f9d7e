import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { Text, type TextProps } from './Text';

/** iOS has no live regions, so VoiceOver needs an announcement for what `aria-live` marks. */
export function announceOnIos(text: string): void {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  }
}

/** Text that a screen reader reads out when it changes on the visible screen. */
export function LiveText(props: TextProps & { children: string }): ReactNode {
  const text = props.children;
  const navigation = use(NavigationContext);
  const previousTextRef = useRef(text);

  useEffect(() => {
    // A sheet renders outside its screen, so it has no `navigation`.
    const isVisible = navigation?.isFocused() ?? true;
    if (isVisible && text !== previousTextRef.current) {
      announceOnIos(text);
    }
    previousTextRef.current = text;
  }, [navigation, text]);

  return <Text aria-live="polite" {...props} />;
}
