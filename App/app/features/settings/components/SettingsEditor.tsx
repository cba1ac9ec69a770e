import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useRef,
} from 'react';

import { Editor, type EditorControls } from '@app/components/Editor';
import { useOnline } from '@app/data';

import { OfflineNote } from './OfflineNote';

interface SettingsEditorProps extends Pick<
  ComponentProps<typeof Editor>,
  'title' | 'saveLabel' | 'width' | 'scroll'
> {
  form: { formState: { isDirty: boolean }; submit: () => Promise<void> };
  children: (editor: EditorControls) => ReactNode;
}

/** An editor of a form that only the server can save. */
export function SettingsEditor({
  form,
  children,
  ...props
}: SettingsEditorProps): ReactElement {
  const editor = useRef<EditorControls>(null);
  const online = useOnline();
  return (
    <Editor
      ref={editor}
      dirty={form.formState.isDirty}
      canSave={online}
      onSave={form.submit}
      {...props}
    >
      <OfflineNote />
      {children({
        save: () => editor.current?.save(),
        withoutAsking: async work => editor.current?.withoutAsking(work),
      })}
    </Editor>
  );
}
