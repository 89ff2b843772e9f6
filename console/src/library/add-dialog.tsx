import { zodResolver } from '@hookform/resolvers/zod';
import { mdiBookshelf } from '@mdi/js';
import { limits, nameSchema, textSchema } from '@toeboard/domain';
import type { Starter } from '@toeboard/domain/admin';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { call } from '../api/client';
import { useAssetType, useAssetTypeNames } from '../assets/use-asset-types';
import { FormDialog } from '../ui/form-dialog';
import { RadioField, TextField } from '../ui/form-fields';
import { Notice } from '../ui/notice';
import { toast } from '../ui/toast';
import { setPicked } from './picks';

const pickSchema = z.object({ key: z.string(), title: nameSchema, copiesSeen: z.int() });

const orderSchema = z.object({
  as: z.enum(['draft', 'published']),
  picks: z.array(
    z.discriminatedUnion('isCheck', [
      pickSchema.extend({ isCheck: z.literal(true), assetType: nameSchema }),
      pickSchema.extend({
        isCheck: z.literal(false),
        assetType: textSchema(limits.nameCharacters).trim(),
      }),
    ]),
  ),
});
type Order = z.infer<typeof orderSchema>;

interface PickProps {
  starter: Starter;
  index: number;
  control: Control<Order, unknown, unknown>;
}

function AssetTypeField({ starter: { draft, taggedAs }, index, control }: PickProps) {
  const { t } = useTranslation();
  const name = `picks.${index}.assetType` as const;
  const typed = useWatch({ control, name });
  const known = useAssetType(typed);
  const hints = typed.trim()
    ? [
        known && t('library.dialog.assets', { count: known.assets }),
        known?.hasCheck && t('library.dialog.hasCheck'),
      ]
    : [taggedAs && t('library.dialog.untagged', { type: taggedAs })];
  return (
    <TextField
      control={control}
      name={name}
      label={draft.title}
      hint={hints.filter(Boolean).join(' ')}
      suggestions={useAssetTypeNames()}
    />
  );
}

function Repeat({ starter: { draft, copies }, index, control }: PickProps) {
  const { t } = useTranslation();
  const held = copies.map(({ title, status }) =>
    t('library.dialog.copy', {
      title: title.trim() || t('templates.untitled'),
      status: t(`templates.status.${status}`),
    }),
  );
  return (
    <>
      <Notice tone="warning" title={t('library.dialog.repeat', { title: draft.title })}>
        {t('library.dialog.held', { held })}
      </Notice>
      <TextField
        control={control}
        name={`picks.${index}.title`}
        label={t('library.dialog.newTitle')}
      />
    </>
  );
}

const orderOf = (starters: Starter[]): Order => ({
  as: 'draft',
  picks: starters.map(({ key, kind, draft, copies: { length } }) => ({
    key,
    isCheck: kind === 'assetCheck',
    title: length > 0 ? `${draft.title} (${length + 1})` : draft.title,
    assetType: draft.assetType ?? '',
    copiesSeen: length,
  })),
});

const send = ({ as, picks }: Order) =>
  call('addStarters', {
    body: {
      publish: as === 'published',
      picks: picks.map(({ key, title, assetType, copiesSeen }) => ({
        key,
        title,
        copiesSeen,
        assetType: assetType || undefined,
      })),
    },
  });

export function AddDialog({ starters }: { starters: Starter[] }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const form = useForm({ resolver: zodResolver(orderSchema), defaultValues: orderOf(starters) });
  const count = starters.length;
  const picks = starters.map((starter, index) => ({ starter, index, control: form.control }));
  const typed = picks.filter(({ starter }) => starter.kind === 'assetCheck' || starter.taggedAs);
  return (
    <FormDialog
      form={form}
      wide
      icon={mdiBookshelf}
      title={t('library.add', { count })}
      description={t('library.dialog.lead')}
      submitLabel={t(`library.dialog.${useWatch({ control: form.control, name: 'as' })}.confirm`, {
        count,
      })}
      action={send}
      onDone={(_added, order) => {
        setPicked(
          starters.map(({ key }) => key),
          false,
        );
        toast(t(`library.dialog.${order.as}.done`, { count }));
        void navigate('/templates');
      }}
    >
      {picks.map((pick) => pick.starter.copies.length > 0 && <Repeat key={pick.index} {...pick} />)}
      <RadioField
        control={form.control}
        name="as"
        label={t('library.dialog.as')}
        options={orderSchema.shape.as.options.map((value) => ({
          value,
          label: t(`templates.status.${value}`),
          hint: t(`library.dialog.${value}.hint`),
        }))}
      />
      {starters.some(({ kind }) => kind === 'inspection' || kind === 'assetCheck') && (
        <Notice>{t('library.dialog.intervals')}</Notice>
      )}
      {typed.length > 0 && (
        <fieldset>
          <legend className="text-base font-semibold text-primary">
            {t('library.dialog.assetTypes')}
          </legend>
          <p className="mb-3 text-muted-foreground">{t('library.dialog.assetTypesLead')}</p>
          <div className="grid grid-cols-1 gap-4 sm:grid-cols-2">
            {typed.map((pick) => (
              <AssetTypeField key={pick.index} {...pick} />
            ))}
          </div>
        </fieldset>
      )}
    </FormDialog>
  );
}
