import { createContext, useContext, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { metricsFor } from './metrics';
import { palettes } from './palette';

const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);

// Android shrinks the window for the keyboard; the type must not shrink with it.
const useWindowWithoutKeyboard = () => {
  const current = useWindowDimensions();
  const [tallest, setTallest] = useState(current);
  if (current.width !== tallest.width || current.height > tallest.height) {
    setTallest(current);
  }
  return tallest;
};

/** A nested provider changes the audience and inherits the text size. */
const ThemeProvider = ({ audience = 'door', largeText, children }) => {
  const outer = useTheme();
  const { width, height } = useWindowWithoutKeyboard();
  const large = largeText ?? outer?.largeText ?? false;
  const theme = useMemo(
    () => ({
      ...metricsFor({ width, height, largeText: large }),
      palette: palettes[audience],
    }),
    [width, height, large, audience],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export default ThemeProvider;
