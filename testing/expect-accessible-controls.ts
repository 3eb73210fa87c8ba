import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

type Element = typeof screen.root;

/** Fails if a rendered control has no role or no accessible name, or is out of VoiceOver's reach. */
export function expectAccessibleControls() {
  const problems = screen.UNSAFE_root.findAll(isControl)
    .filter((control) => !isHiddenFromAccessibility(control))
    .map((control) => ({
      role: getRole(control),
      name: getAccessibleName(control),
      isNested: hasAccessibleAncestor(control),
    }))
    .filter(({ role, name, isNested }) => !role || !name || isNested);
  expect(problems).toEqual([]);
}

function isControl({ type, props }: Element): boolean {
  if (typeof type !== 'string' || props.accessible === false) return false;
  // Pressable gives its host view an onClick handler.
  return isTextInput(type) || Boolean(props.onClick ?? props.onPress);
}

/** VoiceOver treats an accessible view as one element and never enters it. */
function hasAccessibleAncestor({ parent }: Element): boolean {
  if (!parent) return false;
  return (
    (typeof parent.type === 'string' && parent.props.accessible === true) || hasAccessibleAncestor(parent)
  );
}

function isTextInput(type: unknown): boolean {
  return type === 'TextInput';
}

function getRole({ type, props }: Element): string | undefined {
  return props.role ?? props.accessibilityRole ?? (isTextInput(type) ? 'textbox' : undefined);
}

function getAccessibleName(node: Element | string): string {
  if (typeof node === 'string') return node.trim();
  if (node.props['aria-hidden']) return '';
  return (
    node.props['aria-label'] ?? node.props.accessibilityLabel ?? node.children.map(getAccessibleName).join('')
  );
}
