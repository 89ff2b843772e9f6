import type { Field, RecordDraft, Template } from '@toeboard/domain';
import type { ComponentType } from 'react';
import type { DraftEditor } from '../drafts/use-draft-editor';

export type RecordEditor = DraftEditor<RecordDraft>;

export interface PartProps {
  editor: RecordEditor;
  template?: Template;
}

export interface FieldProps {
  editor: RecordEditor;
  field: Field;
  /** All of the record's fields. */
  fields: readonly Field[];
}

/** The record's author, or the person named in another of its fields. */
export type Signer = 'author' | { namedIn: string };

export interface LastQuestion {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** What a kind of record adds to the one form. */
export interface KindParts {
  Intro?: ComponentType<PartProps>;
  AfterField?: ComponentType<FieldProps>;
  Outro?: ComponentType<PartProps>;
  /** Text fields that hold one line. */
  shortFields?: readonly string[];
  /** Who signs in each signature field, where that is known. */
  signers?: Record<string, Signer>;
  /** Anything that must be confirmed before this draft is submitted. */
  lastQuestion?: (draft: RecordDraft) => LastQuestion | null;
}
