import './label-sheets.css';
import { mdiPrinterOutline, mdiQrcode } from '@mdi/js';
import type { Asset } from '@toeboard/domain';
import { assetsQuerySchema } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRead } from '../api/queries';
import { wordedOptions } from '../lib/i18n';
import { useFilters } from '../lib/use-filters';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Select } from '../ui/inputs';
import { Loaded } from '../ui/loaded';
import { Notice } from '../ui/notice';
import { Page } from '../ui/page';
import { Scroller } from '../ui/scroller';
import { Label } from './label';

const paperSchema = z.enum(['a4', 'letter']);
const filterSchema = assetsQuerySchema.extend({ paper: paperSchema });

const LABELS_ON = { a4: 21, letter: 10 };
/** It fills whole sheets of either paper. */
const BATCH = 420;

function Sheets({ assets, paper }: { assets: Asset[]; paper: keyof typeof LABELS_ON }) {
  const each = LABELS_ON[paper];
  return Array.from({ length: Math.ceil(assets.length / each) }, (_, sheet) => (
    <ul
      key={sheet}
      data-sheet={paper}
      className="mx-auto my-6 grid justify-between bg-paper shadow-lg ring-1 ring-border print:m-0 print:break-before-page print:!pb-0 print:shadow-none print:ring-0 print:first-of-type:break-before-auto"
    >
      {assets.slice(sheet * each, (sheet + 1) * each).map((asset) => (
        <li
          key={asset.id}
          className="rounded-lg outline-dashed outline-1 -outline-offset-1 outline-input/50 print:outline-0"
        >
          <Label asset={asset} />
        </li>
      ))}
    </ul>
  ));
}

export default function LabelsPage() {
  const { t } = useTranslation();
  const {
    values: { paper = 'a4', ...wanted },
    set,
  } = useFilters(filterSchema);
  const query = useRead('listAssets', { query: { ...wanted, limit: BATCH } });
  const assets = query.data?.items ?? [];
  return (
    <>
      <div className="print:hidden">
        <Page
          parent={{ to: '/assets', label: t('assets.title') }}
          title={t('assets.labels.title')}
          description={t('assets.labels.lead')}
          actions={
            <>
              <Select
                aria-label={t('assets.labels.paper')}
                value={paper}
                options={wordedOptions('assets.labels', paperSchema.options)}
                onChange={({ target }) => set({ paper: paperSchema.parse(target.value) })}
              />
              <Button
                variant="primary"
                icon={mdiPrinterOutline}
                disabled={assets.length === 0}
                onClick={() => print()}
              >
                {t('assets.labels.print')}
              </Button>
            </>
          }
        >
          <Loaded query={query}>
            {({ total, next }) =>
              total === 0 ? (
                <EmptyState
                  icon={mdiQrcode}
                  title={t('assets.labels.none')}
                  message={t('assets.empty.message')}
                />
              ) : (
                next && (
                  <Notice
                    action={
                      <Button onClick={() => set({ after: next })}>
                        {t('assets.labels.next')}
                      </Button>
                    }
                  >
                    {t('assets.labels.batch', { shown: assets.length, total })}
                  </Notice>
                )
              )
            }
          </Loaded>
        </Page>
      </div>
      <Scroller label={t('assets.labels.paper')}>
        <Sheets assets={assets} paper={paper} />
      </Scroller>
    </>
  );
}
