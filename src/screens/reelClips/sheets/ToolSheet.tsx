import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Sheet from '../../../components/Sheet';
import type { EditorSheetProps } from './EditorSheet';
import TitleAction from './TitleAction';

interface ToolSheetProps extends Omit<EditorSheetProps, 'editor'> {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The sheet of a toolbar button. Its changes apply at once, so Done only closes it. */
export default function ToolSheet(props: ToolSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      {...props}
      isOpen
      titleAction={
        <TitleAction label={t('common.done')} onPress={props.onClose} />
      }
    />
  );
}
