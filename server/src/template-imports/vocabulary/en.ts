export const en = {
  /** Parted by commas. Case, accents and punctuation do not count. */
  lists: {
    yes: 'yes, y',
    no: 'no, n',
    na: 'n/a, not applicable',
    on: 'true, required, mandatory, critical',
    off: 'false, optional, not required',
    nothing: 'none, never, nothing',
    failing: `fail, failed, not ok, unsatisfactory, unacceptable, poor, bad, defect, defective,
      faulty, damaged, unsafe, at risk, non-compliant, not compliant, do not use`,
    /** With a colon after them, these ask for something and head nothing. */
    particulars: `project, site, job, contract, client, company, contractor, inspector, supervisor,
      operator, position, weather, make, model, reference`,
  },

  /** The names of the types of answer. */
  types: {
    yesNo: 'yes/no, yes or no, y/n, yes/no/na, y/n/na, boolean, check, tick',
    tickBox: 'checkbox, tick box',
    text: 'text, free text, short text, long text, short answer, paragraph, comment',
    number: 'number, numeric, integer, decimal, reading, quantity',
    choice: 'choice, single choice, select, select one, dropdown, list, radio',
    choices: 'multiple choice, multi choice, multi select, select multiple, checkboxes',
    date: 'date',
    moment: 'date and time, date time',
    photo: 'photo, photos, image, picture',
    signature: 'signature, sign',
    location: 'location, gps, position',
  },

  /** The headers that suggest each use of a column, likeliest first. */
  headers: {
    question: `question, questions, question text, checklist item, inspection item, check item,
      item to check, items to check, item to be checked, items to be checked, check point,
      item description, label, check, checks, requirement, criteria, item, items, task, description`,
    number: 'no, number, item, item number, ref, reference, id',
    section: 'section, section name, heading, category, group, topic, area',
    type: 'type, answer type, response type, question type, field type, input type',
    options: 'options, choices, answer options, response options, answers, responses, values',
    required: 'required, mandatory, compulsory',
    guidance: 'guidance, hint, help, help text, instructions, what to look for, description',
    failOn: 'fails on, fail on, fails if, fail if, failing answer, failing answers',
    critical: 'critical, safety critical',
    min: 'min, minimum, lowest',
    max: 'max, maximum, highest',
    passMin: 'pass min, pass minimum, pass from, lowest pass',
    passMax: 'pass max, pass maximum, pass to, highest pass',
    weight: 'weight, weighting, points',
    condition: 'show if, only if, ask if, applies if, relevant, depends on, logic, condition',
    /** Columns that a paper checklist leaves for whoever fills it in. */
    skip: `yes, no, y, n, n/a, yes/no, y/n, yes/no/na, ok, not ok, pass, fail, pass/fail, result,
      comment, comments, remarks, action, initials`,
  },

  /** Each is tried on a question in lower case, with no accents and no opening ¿. */
  wordings: {
    closed: /^(is|are|was|were|has|have|do|does|did|can|will)\b/,
    amount: /^(how (many|much|deep|high)\b|(number|no\.) of [^?]*$)/,
    open: /^(please )?(what|which|where|when|who|why|how|describe|explain|specify|give)\b/,
    question: /\?$/,
    // These are narrow, since "Photo ID checked" and "Date tag fitted" are items to tick.
    signature: /^(\S+ ){0,2}signature$|^signature of |^signed( by)?$/,
    moment: /^date ?(and|&|\/) ?time\b/,
    date: /^((?!in )\S+ ){0,2}date$|^date of( \S+){1,2}$/,
    photo: /^(photo|photograph|picture)s?($| of )|^(take|add|attach) (a )?photo/,
    location: /^(gps( location| position)?|coordinates)$/,
    reading: /\b(reading|hour meter|mileage|quantity)$|\((m|mm|kg|%|ppm|°c|bar|psi)\)$/,
    name: /^(\S+ ){0,2}(name|comments?|notes|remarks|details|address|number|no\.)$|^name of /,
    detail: /^(location|description|time|actions?( taken| required)?|\S+ed by)$/,

    /** "Any spills?" but not "Any spill kits?" or "Any spills cleaned up?" */
    fault:
      /^((is|are|was|were) there )?(any|(visible )?(signs?|evidence) of) .*\b(leak|leakage|damage|defect|crack|cracking|fault|hazard|wear|corrosion|rust|obstruction|spill|problem)s?(\?|$| (to|on|in|from|under|present|visible|found|seen)\b)/s,
    proviso: /^if /,
    heading: /^(section|part) (\d+|[a-z])\b/,
  },

  /** These are tried on the text as it was written, and take it apart. */
  parts: {
    /** The answer and the question of "If no, why?", but not of "If no guardrail is fitted, …". */
    followUp:
      /^if ["“‘']?(\p{L}+)["”’']?(?: ?[,:–-] ?| (?=please|give|describe|explain|specify|why))(.+)/iu,
    answersToRing: /\(?\b(y|yes|pass)[ /,]{1,3}(n|no|fail)(?:[ /,]{1,3}(n\/?a))?\)?$/i,
  },
};
