-- Which templates were copied from the starter library, so that a renamed copy is still known.
-- A template is its draft or its versions, so there is no one table for its id to refer to.
create table starter_copies (
  org_id uuid not null references organisations,
  template_id uuid not null,
  starter text not null,
  primary key (org_id, template_id)
);
