import type { ColorName } from './colors';
import { useTheme } from './ThemeProvider';

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'fill' },
  primary: { foreground: 'primaryText', background: 'tint' },
  success: { foreground: 'success', background: 'successFill' },
  warning: { foreground: 'warning', background: 'warningFill' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export function useToneColors(tone: Tone): {
  foreground: string;
  background: string;
} {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return { foreground: colors[foreground], background: colors[background] };
}
