export const getExportJob = state => state.export.job
