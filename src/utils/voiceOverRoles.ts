import type {AccessibilityProps, Role} from 'react-native';

const SELECTABLE_ROLES: readonly (Role | undefined)[] = [
  'checkbox',
  'radio',
  'tab',
];

/**
 * iOS has no trait for these roles: React Native says nothing for a tab, and
 * names the other two in English only. A button with the selected trait is the
 * native equivalent, which VoiceOver reads in the user's language.
 */
export function adaptRoleForVoiceOver<Props extends AccessibilityProps>(
  props: Props,
): Props {
  if (!SELECTABLE_ROLES.includes(props.role)) {
    return props;
  }
  return {
    ...props,
    role: 'button',
    'aria-checked': undefined,
    'aria-selected': props['aria-selected'] ?? props['aria-checked'] === true,
  };
}
