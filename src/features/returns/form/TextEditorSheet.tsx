import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { ParseResult } from '@/lib/parseResult';

interface EditorFieldProps {
  value: string;
  error: string | undefined;
  autoFocus: boolean;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

interface TextEditorSheetProps<Value> {
  title: string;
  initialText: string;
  /** True when state outside the text has changed. */
  hasOtherChanges?: boolean;
  hidesSave?: boolean;
  error?: string;
  parse(text: string): ParseResult<Value>;
  renderField(fieldProps: EditorFieldProps): ReactNode;
  onSave(value: Value): void;
  onClose(): void;
}

/** Edits one text value. Its error appears after the first attempt to save. */
export function TextEditorSheet<Value>({
  initialText,
  hasOtherChanges = false,
  hidesSave = false,
  parse,
  renderField,
  onSave,
  ...sheetProps
}: TextEditorSheetProps<Value>): ReactElement {
  const [text, setText] = useState(initialText);
  const [showsError, setShowsError] = useState(false);
  const result = parse(text);

  function saveValue(): void {
    setShowsError(true);
    if (result.error === undefined) onSave(result.value);
  }

  return (
    <Sheet
      {...sheetProps}
      hasChanges={hasOtherChanges || text !== initialText}
      footer={!hidesSave && <Button label="Save" onPress={saveValue} />}
    >
      {renderField({
        value: text,
        error: showsError ? result.error : undefined,
        autoFocus: true,
        onChangeText: setText,
        onSubmitEditing: saveValue,
      })}
    </Sheet>
  );
}
