import type {LucideIcon} from 'lucide-react-native';
import ArrowBigUpDash from 'lucide-react-native/icons/arrow-big-up-dash';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Search from 'lucide-react-native/icons/search';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useCardCatalog} from '~/api/cards';
import type {NearDeck} from '~/api/schema';
import {colors, spacing} from '~/theme';
import {AppText} from '../ui/appText';
import {Inset} from '../ui/inset';
import {Row} from '../ui/row';
import {formatFormName} from './advisorLabels';

interface DeckRequirementsProps {
  deck: NearDeck;
}

/** The cards to find, the upgrades to make and the forms to unlock before a deck is playable. */
export function DeckRequirements({deck}: DeckRequirementsProps): ReactElement {
  const {t} = useTranslation();
  const catalog = useCardCatalog();
  const formNames = deck.missingForms.map(card =>
    formatFormName(card, catalog),
  );
  return (
    <Inset style={styles.list}>
      {deck.missingCardIds.map(catalog.getCard).map(card => (
        <Requirement
          key={card.id}
          icon={Search}
          label={t('advisor.near.find', {name: card.name})}>
          {card.unlockArena ? (
            <AppText variant="caption">
              {t('stats.card.unlockArena', {number: card.unlockArena})}
            </AppText>
          ) : null}
        </Requirement>
      ))}
      {deck.steps.map(step => (
        <Requirement
          key={step.cardId}
          icon={ArrowBigUpDash}
          label={t('advisor.near.upgrade', {
            name: catalog.getCard(step.cardId).name,
            level: step.level,
            targetLevel: step.targetLevel,
          })}>
          <AppText
            variant="caption"
            color={step.copiesHeld >= step.copiesNeeded ? 'win' : undefined}>
            {t('stats.collection.copies', {
              held: step.copiesHeld,
              needed: step.copiesNeeded,
            })}
          </AppText>
        </Requirement>
      ))}
      {deck.formDeficit > 0 && (
        <Requirement
          icon={LockOpen}
          label={t(
            deck.formDeficit < formNames.length
              ? 'advisor.near.unlockSome'
              : 'advisor.near.unlockAll',
            {number: deck.formDeficit, forms: formNames.join(', ')},
          )}
        />
      )}
    </Inset>
  );
}

interface RequirementProps {
  icon: LucideIcon;
  label: string;
  children?: ReactNode;
}

function Requirement({
  icon: Icon,
  label,
  children,
}: RequirementProps): ReactElement {
  return (
    <Row>
      <Icon size={15} color={colors.gold} strokeWidth={2.6} />
      <AppText variant="caption" color="text" style={styles.label}>
        {label}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.sm},
  label: {flex: 1},
});
