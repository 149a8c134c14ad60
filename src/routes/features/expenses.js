// Expenses, with or without a receipt.
import {onDemand} from '../onDemand';

export default [
  {
    name: 'ExpenseForm',
    path: 'expense-form/:id?',
    title: 'Expense',
    component: onDemand(
      () => import('~screens/expenses/ExpenseForm'),
      'ExpenseForm',
    ),
    writes: true,
  },
  {
    name: 'OtherExpenses',
    path: 'other-expenses',
    title: 'Other expenses',
    component: onDemand(
      () => import('~screens/expenses/Costs'),
      'OtherExpenses',
    ),
  },
];
