import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {UpgradeAdvice} from '~/api/schema';
import {SegmentedBar} from '../ui/segmentedBar';
import {CurrentDeckSummary} from './currentDeckSummary';
import {FormUnlocksPanel} from './formUnlocksPanel';
import {NearDecks} from './nearDecks';
import {PlayableDecks} from './playableDecks';
import {UpgradeList} from './upgradeList';

const SEGMENTS = ['decks', 'upgrades', 'near'] as const;

type Segment = (typeof SEGMENTS)[number];

interface AdviceViewProps {
  advice: UpgradeAdvice;
}

export function AdviceView({advice}: AdviceViewProps): ReactElement {
  const {t} = useTranslation();
  const [segment, setSegment] = useState<Segment>('decks');
  return (
    <>
      <CurrentDeckSummary advice={advice} />
      <SegmentedBar<Segment>
        options={SEGMENTS.map(value => ({
          value,
          label: t(`advisor.segments.${value}`),
        }))}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'decks' && <PlayableDecks advice={advice} />}
      {segment === 'upgrades' && (
        <>
          <UpgradeList advice={advice} />
          <FormUnlocksPanel unlocks={advice.formUnlocks} />
        </>
      )}
      {segment === 'near' && <NearDecks advice={advice} />}
    </>
  );
}
