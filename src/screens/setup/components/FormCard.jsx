import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../../components/common';
import { radii, spacing, useTheme } from '../../../theme';

/** A card as tall as its content, which scrolls when the keyboard leaves less room. */
const FormCard = ({ children }) => {
  const { px, largeText } = useTheme();

  return (
    <Card padding={0} style={styles.card}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          padding: px(largeText ? spacing.xl : 40),
          gap: px(20),
        }}
      >
        {children}
      </ScrollView>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: radii.banner },
});

export default FormCard;
