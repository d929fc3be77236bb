import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import Icon, { type IconName } from '../../components/Icon';
import type { ExportFormatId } from '../../exports/formats';
import { useTheme, type ColorName } from '../../theme';

const ICON_SIZE = 22;

const iconNames: Record<ExportFormatId, IconName> = {
  txt: 'fileText',
  csv: 'table',
  json: 'braces',
  youtubeChapters: 'listVideo',
  srt: 'captions',
  sportscodeXml: 'chartGantt',
  fcpxml: 'film',
};

interface ExportFormatIconProps {
  formatId: ExportFormatId;
  isBusy: boolean;
  color: ColorName;
}

export default function ExportFormatIcon({
  formatId,
  isBusy,
  color,
}: ExportFormatIconProps): ReactElement {
  const { colors } = useTheme();
  return isBusy ? (
    <ActivityIndicator
      aria-hidden
      color={colors[color]}
      style={{ width: ICON_SIZE, height: ICON_SIZE }}
    />
  ) : (
    <Icon name={iconNames[formatId]} size={ICON_SIZE} color={color} />
  );
}
