import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {MetaDeck} from '~/api/schema';
import {groupArchetypes} from '~/domain/deckList';
import {spacing} from '~/theme';
import {AppText} from '../ui/appText';
import {Chip} from '../ui/chip';
import {Row} from '../ui/row';

interface ArchetypeFilterProps {
  decks: MetaDeck[];
  selectedArchetypes: string[];
  onToggle(archetype: string): void;
}

/** The archetypes of `decks` by family, each with its number of decks. */
export function ArchetypeFilter({
  decks,
  selectedArchetypes,
  onToggle,
}: ArchetypeFilterProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.families}>
      {decks.length === 0 && (
        <AppText color="textSecondary" isCentered>
          {t('decks.filter.noArchetypes')}
        </AppText>
      )}
      {[...groupArchetypes(decks)].map(([family, deckCountByArchetype]) => (
        <View key={family}>
          <AppText variant="heading" role="heading">
            {t(`decks.families.${family}`)}
          </AppText>
          <Row isWrapping style={styles.chips}>
            {[...deckCountByArchetype].map(([archetype, count]) => (
              <Chip
                key={archetype}
                label={`${archetype} · ${count}`}
                accessibilityLabel={t('decks.filter.archetypeCount', {
                  archetype,
                  count,
                })}
                isSelected={selectedArchetypes.includes(archetype)}
                onPress={() => onToggle(archetype)}
              />
            ))}
          </Row>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  families: {gap: spacing.sm, paddingBottom: spacing.md},
  chips: {columnGap: 6, rowGap: 0},
});
