// The routes and words of the kinds of record that have a list of their own.
import Briefcase from 'lucide-react-native/icons/briefcase';
import FileText from 'lucide-react-native/icons/file-text';
import Receipt from 'lucide-react-native/icons/receipt';
import Users from 'lucide-react-native/icons/users';

export const RECORD_SCREENS = {
  customers: {
    list: 'Customers',
    screen: 'Customer',
    icon: Users,
    add: 'New customer',
    choose: 'Choose a customer to see them here.',
  },
  jobs: {
    list: 'Jobs',
    screen: 'Job',
    icon: Briefcase,
    add: 'New job',
    choose: 'Choose a job to see it here.',
  },
  quotes: {
    list: 'Quotes',
    screen: 'Quote',
    icon: FileText,
    add: 'New quote',
    choose: 'Choose a quote to see it here.',
  },
  invoices: {
    list: 'Invoices',
    screen: 'Invoice',
    icon: Receipt,
    add: 'New invoice',
    choose: 'Choose an invoice to see it here.',
  },
};
