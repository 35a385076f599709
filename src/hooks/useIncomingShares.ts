import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { compact } from 'es-toolkit/array';
import { useInbox } from '../device/inbox';
import type { IncomingShare } from '../device/inbox/contract';
import { i18n } from '../i18n';
import { explainFailure } from '../i18n/failures';
import { Refusal } from '../model/refusal';
import type { Receipt } from '../services/sharing/receive';
import { useNotebook } from '../store/notebook';
import { showFailure, showNotice } from '../store/notices';

function report({ isPartial }: IncomingShare, { leftOut }: Receipt): string {
  const [first] = leftOut;
  const losses = compact([
    isPartial && i18n.t('share.partial'),
    first &&
      i18n.t('share.leftOut', {
        count: leftOut.length,
        name: first.name,
        cause: explainFailure(first.failure),
      }),
  ]);
  return losses.join(' ') || i18n.t('share.received');
}

/** Turns whatever another app shares into a new note, and opens it. */
export function useIncomingShares(): void {
  const { db, editor } = useNotebook();
  const cache = useQueryClient();
  const navigation = useNavigation();

  const receive = async (share: IncomingShare | null): Promise<void> => {
    if (!share) throw new Refusal('shareUnreadable');
    if (share.files.length > 0) showNotice(i18n.t('share.receiving'));
    const { saveShare } = await import('../services/sharing/receive');
    const receipt = await saveShare(db, share);
    showNotice(report(share, receipt));
    void cache.invalidateQueries();
    // A recorder, drawing or scan on top is bound for the note that is open now.
    if (navigation.isFocused()) await editor.open(receipt.noteId).catch(showFailure);
    receipt.compressVideos().then(() => cache.invalidateQueries(), showFailure);
  };
  useInbox((share) => receive(share).catch(showFailure));
}
