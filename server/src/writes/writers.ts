import type { WriteType } from '@toeboard/domain';
import { siteAssetSubject } from '../assets/site-subject';
import { clockEventSubject } from '../clock/subject';
import { defectEventSubject } from '../defects/event-subject';
import { defectSubject } from '../defects/subject';
import { serviceReturnSubject } from '../readiness/return-subject';
import { createRecordSubject } from '../records/subject';
import { reviewSubject } from '../reviews/subject';
import type { Backend } from '../services';
import { createWriter, type ReportFault, type Writer } from './writer';

export const createWriters = (
  backend: Backend,
  reportFault: ReportFault,
): Record<WriteType, Writer> => ({
  record: createWriter(backend, createRecordSubject(), reportFault),
  review: createWriter(backend, reviewSubject, reportFault),
  defect: createWriter(backend, defectSubject, reportFault),
  defectEvent: createWriter(backend, defectEventSubject, reportFault),
  clockEvent: createWriter(backend, clockEventSubject, reportFault),
  siteAsset: createWriter(backend, siteAssetSubject, reportFault),
  serviceReturn: createWriter(backend, serviceReturnSubject, reportFault),
});
