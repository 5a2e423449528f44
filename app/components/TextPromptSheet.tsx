import { useState, type ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface TextPromptSheetProps extends Pick<SheetProps, 'isVisible' | 'title' | 'onClose'> {
  field: Pick<TextFieldProps, 'label' | 'hint' | 'maxLength' | 'multiline'>;
  initialText?: string;
  action: Pick<ButtonProps, 'label' | 'variant'>;
  /** Resolves to whether the text was saved; otherwise the sheet stays open. */
  onSubmit(text: string): Promise<boolean>;
}

/** Asks for one piece of text. Closing keeps the draft for when the sheet opens again. */
export function TextPromptSheet({
  field,
  initialText = '',
  action,
  onSubmit,
  ...sheetProps
}: TextPromptSheetProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const text = draft ?? initialText;

  async function submitText(): Promise<void> {
    setIsSubmitting(true);
    const isSaved = await onSubmit(text.trim());
    setIsSubmitting(false);
    if (isSaved) {
      setDraft(null);
      sheetProps.onClose();
    }
  }

  return (
    <Sheet {...sheetProps} footer={<Button {...action} isLoading={isSubmitting} onPress={submitText} />}>
      <TextField {...field} autoFocus value={text} onChangeText={setDraft} />
    </Sheet>
  );
}
