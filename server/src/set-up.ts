export { addAsset, moveAsset, updateAsset } from './assets/operations';
export { addDocument, reviseDocument, withdrawDocument } from './documents/operations';
export { decideHandover } from './handover/operations';
export { createOrganisation, setModules } from './organisations/operations';
export { addPerson, disablePerson, updatePerson } from './people/operations';
export { createProject, removeMember, setMember, updateProject } from './projects/operations';
export { scheduleAssetType, scheduleTemplate } from './readiness/schedules';
export { publishTemplate, withdrawTemplate } from './templates/operations';
export { correctShift } from './timesheets/operations';
