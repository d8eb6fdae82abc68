// Piscina calls the default export of a thread's entry point with each task.
export { printRecordPdf as default } from '../features/record/pdf/print-record-pdf';
