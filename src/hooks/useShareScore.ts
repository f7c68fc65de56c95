import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {loadScoreImageAssets} from '~/components/trainer/scoreImageAssets';
import {
  renderScoreImage,
  type ScoreImageContent,
} from '~/components/trainer/renderScoreImage';
import {showToast} from '~/components/ui/toast';
import {useServices} from '~/services/servicesContext';

interface ScoreSharing {
  shareScore(content: ScoreImageContent): void;
  isSharing: boolean;
}

export function useShareScore(): ScoreSharing {
  const {t} = useTranslation();
  const {share} = useServices();
  const {mutate, isPending} = useMutation({
    mutationFn: async (content: ScoreImageContent) =>
      share.shareImage({
        pngBase64: renderScoreImage(
          content,
          await loadScoreImageAssets(content.cardIds),
        ),
        fileName: `deckhand-elixir-score-${content.score}`,
        message: t('trainer.share.message', {score: content.score}),
      }),
    onError: () => showToast({title: t('trainer.share.failed'), tone: 'error'}),
  });
  return {shareScore: mutate, isSharing: isPending};
}
