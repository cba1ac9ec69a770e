import { i18n } from '../language/i18n';
import { joinWithStops } from '../language/joining';
import { LIMITS } from '../limits';
import { type RejectedTag, type TagEdit, tagEditsSchema } from '../model/photo';

function parseList(json: string): unknown[] | null {
  try {
    const parsed: unknown = JSON.parse(json);
    return Array.isArray(parsed) && parsed.length <= LIMITS.tagsPerRequest
      ? parsed
      : null;
  } catch {
    return null;
  }
}

/** Reads the `tags` field of an upload. What cannot be understood is rejected alone, and never costs the photo. */
export function parseUploadedTags(json: string | undefined): {
  edits: TagEdit[];
  rejected: RejectedTag[];
} {
  const edits: TagEdit[] = [];
  const rejected: RejectedTag[] = [];
  const reject = (value: string, reason: string): void => {
    rejected.push({ tagItemId: '', value, code: 'invalid', reason });
  };

  const list = json ? parseList(json) : [];
  if (!list)
    reject(
      '',
      i18n.t('Tags must be a JSON list of at most {most}', {
        most: LIMITS.tagsPerRequest,
      }),
    );
  for (const candidate of list ?? []) {
    const result = tagEditsSchema.element.safeParse(candidate);
    if (result.success) edits.push(result.data);
    else
      reject(
        JSON.stringify(candidate),
        joinWithStops(result.error.issues.map(issue => issue.message)),
      );
  }
  return { edits, rejected };
}
