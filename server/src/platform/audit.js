/**
 * Appends to the audit log. `by` is the request, or anything with its `caller`
 * and `ip`; the operator's commands pass OPERATOR.
 */
export const audit = (tx, by, action, target = null, detail = {}) => {
  const { kind, email, name, subject } = by.caller ?? {};
  return tx`
    insert into audit_events (action, actor_kind, actor, address, target, detail)
    values (${action}, ${kind}, ${email ?? name ?? subject}, ${by.ip},
      ${target}, ${tx.json(detail)})`;
};

export const OPERATOR = { caller: { kind: 'operator' } };
