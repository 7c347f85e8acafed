import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/common';
import { spacing } from '../../../theme';

const Examples = () => {
  const { t } = useTranslation('voice');

  return (
    <View style={styles.examples}>
      {Object.values(t('examples', { returnObjects: true })).map(text => (
        <Pill key={text} tone="free" label={t('transcript', { text })} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  examples: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
});

export default Examples;
