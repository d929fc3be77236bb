import {
  use,
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import AppText from './AppText';
import { ScrollToFieldContext } from './sheet/ScrollToFieldContext';

interface SheetFieldProps {
  errorMessage: string | undefined;
  children: ReactNode;
}

/** A form field in a Sheet. A new error appears below it, is announced and is scrolled into view. */
export default function SheetField({
  errorMessage,
  children,
}: SheetFieldProps): ReactElement {
  const fieldRef = useRef<ComponentRef<typeof View>>(null);
  const scrollToField = use(ScrollToFieldContext);
  const handleError = useEffectEvent(() => scrollToField(fieldRef.current));
  const hasError = errorMessage !== undefined;

  useAnnouncement(errorMessage);
  useEffect(() => {
    if (hasError) {
      handleError();
    }
  }, [hasError]);

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      {children}
      {hasError && (
        <AppText variant="caption" color="error" role="alert">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
