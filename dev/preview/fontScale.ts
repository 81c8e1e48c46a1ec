/** Stands in for the phone's text size setting with the browser's font size setting. */
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** react-native-web builds its text components with `forwardRef`, and never scales them. */
interface ForwardRefComponent {
  render(props: TextProps, ref: unknown): unknown;
}

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (props.allowFontScaling === false || !fontSize) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? fontScale);
  const scaledStyle = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaledStyle] };
}

export function applyBrowserFontScale(): void {
  const { fontSize } = getComputedStyle(document.documentElement);
  const fontScale = parseFloat(fontSize) / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render(scaleTextProps(props, fontScale), ref);
  }
}
