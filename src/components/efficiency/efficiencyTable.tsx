import Medal from 'lucide-react-native/icons/medal';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ClanEfficiency, MemberEfficiency} from '~/api/schema';
import {formatDecimal, formatPercent} from '~/domain/format';
import {
  EFFICIENCY_SORT_KEYS,
  sortByEfficiency,
  type EfficiencyOrder,
} from '~/domain/war/efficiency';
import {ChipRow} from '../ui/chip';
import {Panel} from '../ui/panel';
import {SortChips} from '../ui/sortChips';
import {StatRow, StatTile} from '../ui/statTile';
import {EfficiencyRow} from './efficiencyRow';
import {MemberEfficiencySheet} from './memberEfficiencySheet';

interface EfficiencyTableProps {
  efficiency: ClanEfficiency;
  order: EfficiencyOrder;
  onOrderChange(order: EfficiencyOrder): void;
}

export function EfficiencyTable({
  efficiency,
  order,
  onOrderChange,
}: EfficiencyTableProps): ReactElement {
  const {t} = useTranslation();
  const [openMember, setOpenMember] = useState<MemberEfficiency | null>(null);
  return (
    <>
      <Panel
        title={t('war.efficiency.weeks', {count: efficiency.weeks.length})}
        info={t('war.efficiency.info')}>
        <StatRow>
          <StatTile
            icon={Medal}
            color="gold"
            value={formatDecimal(efficiency.medalsPerDeck, 0)}
            label={t('war.efficiency.medalsPerDeck')}
          />
          <StatTile
            value={formatPercent(efficiency.attendance, 0)}
            label={t('war.efficiency.attendance')}
          />
          <StatTile
            value={efficiency.items.length}
            label={t('war.efficiency.members')}
          />
        </StatRow>
      </Panel>
      <ChipRow>
        <SortChips
          options={EFFICIENCY_SORT_KEYS.map(value => ({
            value,
            label: t(`war.efficiency.${value}`),
          }))}
          order={order}
          onChange={onOrderChange}
        />
      </ChipRow>
      <Panel isFlush>
        {sortByEfficiency(efficiency.items, order).map((member, index) => (
          <EfficiencyRow
            key={member.tag}
            member={member}
            index={index}
            onPress={() => setOpenMember(member)}
          />
        ))}
      </Panel>
      {openMember && (
        <MemberEfficiencySheet
          member={openMember}
          efficiency={efficiency}
          onClose={() => setOpenMember(null)}
        />
      )}
    </>
  );
}
