/** The language of a person and of a template. */
export const languages = `
alter table report_templates add language text not null default 'en';

-- An account keeps its language from one organisation to the next. A member without an account has one too.
alter table accounts add language text;
alter table members add language text;

create function take_account_language() returns trigger language plpgsql as $$
begin
  new.language := (select language from accounts where id = new.id);
  return new;
end $$;
create trigger take_language_on_joining before insert on members
  for each row when (new.email <> '') execute function take_account_language();
create trigger take_language_on_return before update of active on members
  for each row when (new.email <> '' and new.active and not old.active) execute function take_account_language();

create function give_account_language() returns trigger language plpgsql as $$
begin
  update accounts set language = new.language where id = new.account_id;
  return null;
end $$;
create trigger give_language after update of language on members
  for each row when (new.language is distinct from old.language) execute function give_account_language();
`;
