import { isOffline } from '../../device/connection';
import { LIMITS } from '../../model/limits';
import { Refusal } from '../../model/refusal';
import { standIn } from './standIn';
import type { SummaryLength, TargetLanguage, TextService } from './TextService';

/** The one place that names the service in use. */
const service: TextService = standIn;

/** The service's answer without its blank parts. Rejects with a `Refusal` that says why there is none. */
async function answerTo(request: () => Promise<string[]>): Promise<string[]> {
  if (await isOffline()) throw new Refusal('offline');
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooSlow = new Promise<never>((_resolve, reject) => {
    const ms = LIMITS.textServiceTimeoutMs;
    timer = setTimeout(() => reject(new Refusal('serviceSlow', { seconds: ms / 1000 })), ms);
  });
  try {
    const parts = (await Promise.race([request(), tooSlow])).map((part) => part.trim()).filter(Boolean);
    if (parts.length === 0) throw new Refusal('serviceRefused');
    return parts;
  } catch (failure) {
    if (await isOffline()) throw new Refusal('offline');
    throw failure instanceof Refusal ? failure : new Refusal('serviceRefused');
  } finally {
    clearTimeout(timer);
  }
}

/** The translation, line by line. */
export function requestTranslation(text: string, target: TargetLanguage): Promise<string[]> {
  return answerTo(async () => (await service.translate(text, target)).split(/[\r\n]/));
}

export function requestSummary(text: string, points: SummaryLength): Promise<string[]> {
  return answerTo(() => service.summarize(text, points));
}
