import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {META_MODES, type MetaMode} from '~/domain/deck';
import {SegmentedBar} from './segmentedBar';

interface ModeBarProps {
  mode: MetaMode;
  onChange(mode: MetaMode): void;
}

export function ModeBar({mode, onChange}: ModeBarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <SegmentedBar
      accessibilityLabel={t('common.mode')}
      options={META_MODES.map(value => ({
        value,
        label: t(`common.modes.${value}`),
      }))}
      value={mode}
      onChange={onChange}
    />
  );
}
