import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import {
  createStylesHook,
  MIN_TARGET_SIZE,
  radius,
  spacing,
  typography,
  useTheme,
} from '../../theme';

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export default function SearchField({
  query,
  onChange,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={t('sessions.search')}
        placeholder={t('sessions.search')}
        placeholderTextColor={colors.onSurfaceVariant}
        selectionColor={colors.primary}
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label={t('sessions.clearSearch')}
          color="onSurfaceVariant"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: spacing.md,
      marginBottom: spacing.sm,
      paddingLeft: spacing.md,
      borderRadius: radius.pill,
      backgroundColor: colors.surfaceVariant,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TARGET_SIZE,
      paddingHorizontal: 10,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.onSurface,
    },
  }),
);
