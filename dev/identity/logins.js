const login = (id, name, groups) => ({
  id,
  name,
  groups,
  email: `${id}@sidelight.example`,
  password: 'sidelight',
});

export const ADMIN_GROUP = 'sidelight-admins';

export const logins = {
  admin: login('admin', 'Workplace admin', [ADMIN_GROUP, 'staff']),
  employee: login('employee', 'Employee', ['staff']),
  colleague: login('colleague', 'Colleague', ['staff']),
};

export const findLogin = ({ email = '', password }) =>
  Object.values(logins).find(
    account =>
      account.email === email.trim().toLowerCase() &&
      account.password === password,
  );
