// Makes an invoice's PDF on this device, with or without a signal.
import {useQuery} from '@tanstack/react-query';
import {MINUTE_MS} from '~domain/calendar/calendar';
import {useReadTables} from '~hooks/useRecords';
import {readPdfFont} from '~native/pdfFonts';
import {shareFiles} from '~native/share';

// The PDF code is larger than the rest of the app, so it loads when first needed.
const makePdf = async records => {
  const {invoicePdf} = await import('~domain/pdf/invoicePdf');
  return invoicePdf(records, readPdfFont);
};

export const useSharePdf = () => {
  const readTables = useReadTables();
  return async id => {
    const tables = readTables();
    const invoice = tables.invoices.get(id);
    const pdf = await makePdf({
      invoice,
      payments: tables.payments.by('invoiceId', id),
      business: tables.business.all[0],
      customer: tables.customers.get(invoice.customerId),
      job: tables.jobs.get(invoice.jobId),
    });
    await shareFiles([pdf]);
  };
};

// Outside everyday Latin, Greek and Cyrillic letters and punctuation.
const UNUSUAL = /[^ -\u024F\u0386-\u045F\u1EA0-\u1EF9\u2010-\u2026€]/g;

// A sentence when the PDF's fonts lack some of this invoice's characters, else null.
export const useUnprintableNotice = records => {
  const {invoice, parties, payments} = records;
  const text = JSON.stringify([
    parties,
    invoice.lines,
    invoice.notes,
    payments,
  ]);
  const unusual = [...new Set(text.match(UNUSUAL))].join('');
  const {data: missing} = useQuery({
    queryKey: ['unprintable', unusual],
    queryFn: async () => (await makePdf(records)).missing,
    enabled: !!unusual,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 10 * MINUTE_MS,
  });
  return missing?.length
    ? `The PDF cannot print ${missing.slice(0, 12).join(' ')}, and shows “?” instead.`
    : null;
};
