// Expenses, with or without a receipt.
import {OtherExpenses} from '~screens/expenses/Costs';
import {ExpenseForm} from '~screens/expenses/ExpenseForm';

export default [
  {
    name: 'ExpenseForm',
    path: 'expense-form/:id?',
    title: 'Expense',
    component: ExpenseForm,
    writes: true,
  },
  {
    name: 'OtherExpenses',
    path: 'other-expenses',
    title: 'Other expenses',
    component: OtherExpenses,
  },
];
