import * as z from 'zod';

import { orElse } from '../open-enum';
import { CHECK_RESULTS } from '../rules/checks';

/** A tag's value as people see it. Screens, the link's page, the PDF, History and the CSV all draw from this. */
export const presentationSchema = z
  .object({
    /** One line that says it all, since some places can show nothing else. */
    text: z.string(),
    /** It is read character by character, so it is set in the face where 0 and O differ. */
    monospaced: z.boolean().optional(),
    /** Its spaces are only for the eye: it is copied and found without them. */
    grouped: z.boolean().optional(),
    /** It is shown with this result's mark and colour. A fail is an exception. */
    result: orElse(z.enum(CHECK_RESULTS), 'n/a').optional(),
    /** Strokes to show above the text, as `readDrawing` reads them. */
    drawing: z.string().optional(),
  })
  .meta({ id: 'Presentation' });
export type Presentation = z.infer<typeof presentationSchema>;
