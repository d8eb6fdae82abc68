import UploadFileIcon from '@mui/icons-material/UploadFile';
import { Button, type ButtonProps } from '@mui/material';
import { type ChangeEvent, useRef } from 'react';

interface SheetFileButtonProps extends ButtonProps {
  onChoose: (file: File) => void;
}

export function SheetFileButton({ onChoose, ...buttonProps }: SheetFileButtonProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) onChoose(file);
    // Otherwise choosing a corrected file of the same name fires no change event.
    target.value = '';
  }

  return (
    <>
      <Button
        variant="outlined"
        startIcon={<UploadFileIcon />}
        sx={{ flexShrink: 0, whiteSpace: 'nowrap' }}
        onClick={() => inputRef.current?.click()}
        {...buttonProps}
      />
      <input
        ref={inputRef}
        hidden
        type="file"
        accept=".csv,.tsv,.txt,.xlsx"
        onChange={handleChange}
      />
    </>
  );
}
