import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';
import { useColorScheme } from 'react-native';
import { type Theme, THEMES } from './themes';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

const ThemeContext = createContext<Theme>(THEMES.light);

type Props = { preference: ThemePreference; children: ReactNode };

/** Nest a second provider to fix the scheme of a subtree, such as a dark header. */
export default function ThemeProvider({
  preference,
  children,
}: Props): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
