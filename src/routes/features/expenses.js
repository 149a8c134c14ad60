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
    name: 'Expenses',
    path: 'expenses',
    kind: 'tab',
    title: 'Expenses',
    component: onDemand(
      () => import('~screens/expenses/ExpensesPage'),
      'ExpensesPage',
    ),
  },
];
