import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Icon, { type IconName } from '../../components/Icon';
import Touchable, { type TouchableProps } from '../../components/Touchable';
import { createStylesHook, radius } from '../../theme';

interface ToolButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  isActive?: boolean;
}

/** An icon over a label. A row of them shares its width equally. */
export default function ToolButton({
  icon,
  label,
  isActive = false,
  style,
  ...touchableProps
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, isActive && styles.active, style]}
    >
      <Icon
        name={icon}
        size={20}
        color={isActive ? 'onPrimaryContainer' : 'primary'}
      />
      <AppText
        variant={isActive ? 'labelSmall' : 'caption'}
        color={isActive ? 'onPrimaryContainer' : 'onSurface'}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      flexGrow: 1,
      minWidth: 56,
      minHeight: 52,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingVertical: 4,
      borderRadius: radius.video,
    },
    active: { backgroundColor: colors.primaryContainer },
  }),
);
