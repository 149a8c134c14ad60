// Where the tab bar, the rail and the drawer lead, for each role.
import Briefcase from 'lucide-react-native/icons/briefcase';
import Calendar from 'lucide-react-native/icons/calendar';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import FileUp from 'lucide-react-native/icons/file-up';
import HardHat from 'lucide-react-native/icons/hard-hat';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import {findRoute} from './routeTable';

const dashboard = {name: 'Dashboard', label: 'Dashboard', icon: LayoutGrid};
const schedule = {name: 'Schedule', label: 'Schedule', icon: Calendar};
const jobs = {name: 'Jobs', label: 'Jobs', icon: Briefcase};
const timeClock = {name: 'TimeClock', label: 'Time clock', icon: Clock};

const TECHNICIAN_BAR = [
  dashboard,
  schedule,
  jobs,
  timeClock,
  {name: 'Settings', label: 'Profile', icon: User},
];
const OFFICE_BAR = [
  dashboard,
  schedule,
  jobs,
  {name: 'Customers', label: 'Customers', icon: Users},
];

// In the drawer's order, under its headings. A tablet has those `onRail` there instead.
const MORE = Object.entries({
  Money: [
    {name: 'Quotes', label: 'Quotes', icon: FileText, onRail: true},
    {name: 'Invoices', label: 'Invoices', icon: Receipt, onRail: true},
    {name: 'Expenses', label: 'Expenses', icon: Wallet},
    {name: 'PriceList', label: 'Price list', icon: Tags},
    {name: 'Reports', label: 'Reports', icon: ChartLine, onRail: true},
  ],
  Business: [
    {...timeClock, onRail: true},
    {name: 'Import', label: 'Import', icon: FileUp},
    {name: 'Team', label: 'Team', icon: HardHat},
    {name: 'Subscription', label: 'Subscription', icon: CreditCard},
    {name: 'Settings', label: 'Settings', icon: Settings},
  ],
}).flatMap(([group, list]) => list.map(each => ({...each, group})));

export const destinationsFor = ({can, wide}) => {
  const open = list =>
    list.filter(({name}) => {
      const route = findRoute(name);
      return route && can(route.needs ?? 'work');
    });
  if (!can('runJobs')) {
    return {bar: open(TECHNICIAN_BAR), drawer: null};
  }
  const railed = MORE.filter(({onRail}) => wide && onRail);
  return {
    bar: open([...OFFICE_BAR, ...railed]),
    drawer: open(MORE.filter(each => !railed.includes(each))),
  };
};
