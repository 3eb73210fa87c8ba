import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const FITTING_INTERVAL_MS = 100;
const FITTING_STEP = 0.5;
const MIN_FITTED_FONT_SIZE = 4;

interface ForwardRefComponent {
  render(props: Omit<TextProps, 'style'> & { dataSet: object; style: unknown }, ref: unknown): unknown;
}

/** Implements `fontScale`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`, which react-native-web ignores. */
export function emulateTextSizing(fontScale: number): void {
  const setFontScale = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
  for (const component of [Text, TextInput])
    scaleFont(component as unknown as ForwardRefComponent, fontScale);
  setInterval(
    () => document.querySelectorAll<HTMLElement>('[data-fitted-size]').forEach(fitText),
    FITTING_INTERVAL_MS,
  );
}

function scaleFont(component: ForwardRefComponent, fontScale: number): void {
  const render = component.render.bind(component);
  component.render = (props, ref): unknown => {
    const scale =
      props.allowFontScaling === false ? 1 : Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
    const { fontSize, lineHeight } = StyleSheet.flatten([props.style as TextProps['style']]);
    const scaledStyle = {
      fontSize: fontSize && fontSize * scale,
      lineHeight: fontSize && (lineHeight === undefined ? 'normal' : lineHeight * scale),
    };
    const dataSet = props.adjustsFontSizeToFit ? { fittedSize: scaledStyle.fontSize } : {};
    return render({ ...props, dataSet, style: [props.style, scaledStyle] }, ref);
  };
}

function fitText(element: HTMLElement): void {
  const content = new Range();
  content.selectNodeContents(element);
  for (let size = Number(element.dataset.fittedSize); size >= MIN_FITTED_FONT_SIZE; size -= FITTING_STEP) {
    element.style.fontSize = `${size}px`;
    if (content.getBoundingClientRect().width <= element.getBoundingClientRect().width) return;
  }
}
