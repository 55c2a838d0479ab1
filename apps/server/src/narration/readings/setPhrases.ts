/**
 * Wordings and topics that settle a reading or a role, and that a hundred sentences of Wikipedia are too few to teach.
 * They overrule the model. "_" stands for the homograph, and a word's usual reading is tried first.
 */
export const setPhrases: Record<string, RegExp | undefined> = {
  nouns: /_ (?:show|suggest|indicate|reveal|say|said|argue|warn|continue|remain|are|were|have)\b/i,
  august: /^_ (?![A-Z])/,
  axes_nou:
    /\b(?:axis|rotat\w+|coordinates?|perpendicular|orthogonal|horizontal|vertical|symmetry|graph|plot|chart)\b/i,
  'axes_nou-vrb':
    /\b(?:stone|flint|bronze|battle|hand|ice)[ -]_|\b(?:sword|spear|knive|hammer|machete|chisel|weapon|dagger|club|saw)s\b|\b(?:armed|wield)/i,
  bass_corp:
    /\b(?:trout|catfish|perch|pike|anglers?)\b|\b(?:sea|striped|largemouth|smallmouth|caught an?|fish\w* for) _|_ fish/i,
  'bow_nou-ship':
    /(?<!\b(?:a|the|his|her) )_ (?:to|out|down|before)\b|\b(?:take|takes|took|taking) (?:a|his|her|their) _|\b(?:ship|stern|hull|starboard|torpedo|vessel|boat|keel|deck)e?s?\b/i,
  'bow_nou-knot':
    /_[ -](?:tie|hunt|string|leg)|\b(?:arrow|archer|quiver|violin|cell(?:o|ist)|fiddle|string|ribbon|tied)/i,
  'close_adj-nou': /_-|_ to (?!the public|traffic|visitors)|\b(?:keep|kept|hold|held|stay\w*) (?:\w+ ){0,2}_/i,
  'content_adj-nou-vrb':
    /(?:\b(?:am|is|are|was|were|be|been|not|seem\w*|feel\w*|felt|appear\w*|remain\w*|quite|perfectly)|['’](?:m|re)) _(?: (?:with|to)\b|[.,])/i,
  'lead_nou-vrb':
    /\b(?:team|tech|project|sales|design|product|marketing) _|_ (?:gen|magnet|scor|time|author|researcher|singer)/i,
  lead_nou:
    /_[ -](?:poison|pipe|paint|exposure|contamina|acid|free|level|service line|bullet|pencil)|\b(?:contain\w*|(?:levels?|traces?|made) of|expos\w+ to|(?:mercury|arsenic|zinc|copper|cadmium),?(?: and| or)?) _/i,
  invalid_adj: /_ (?:input|data|password|value|token|request|e?mail|address|vote|ballot)/i,
  minute_adj:
    /(?<!-|\b(?:last|per|one|two|five|ten|\w+teen|\w+ty) )_ (?:traces?|amounts?|quantit|details?|particles|differences)/i,
  read_present:
    /(?:^Always|\b(?:please|to|will|can|could|should|must|would|may|might|do|does|did)|(?<!ha(?:ve|s|d))n['’]t|['’]ll) (?:(?:not|you|I|we|they|he|she|also|\w+ly) )?_/i,
  read_past:
    /(?:\b(?:ha(?:ve|s|d)(?:n['’]t)?|having|he|she|it|be|been|being|is|are|was|were)|['’]ve) (?:(?:not|you|I|we|they|just|never|ever|already|also|once|\w+ly) ){0,2}_|_ by\b|\b(?:I|we|you|they) (?:\w+ )?_ [^,;]*\b(?:yesterday|ago|last (?:night|week|month|year|summer)|somewhere|and \w+ed)\b|\b(?:I|we) (?:once|recently|first|just) _/i,
  row_2:
    /\b(?:diplomatic|political|bitter|furious|blazing|heated|huge|public|(?:spark|trigger|provok)\w* an?(?: \w+)?) _|(?<!in a )_ (?:over|erupt|broke out|between|escalat|deepen)/i,
  sake: /\bfor (?:\S+ ){1,4}_(?! brew)/i,
  sake_jp: /\b(?:rice|brew\w*|sushi|wine|drink\w*|bottles?)\b/i,
  sow_nou: /\b(?:pig|piglet|boar|litter|farrow\w*)s?\b/i,
  tear_vrb: /\b(?:ligament|muscle|tendon|meniscus|cuff|ACL|hamstring) _|\bwear and _|_ (?:down|apart|off|through)\b/i,
  tear_nou:
    /_[ -](?:gas|duct|drop|jerk|stain|roll|stream)|\b(?:shed\w*(?: an?)?|in|into|back|with) _(?! (?:resist|strength))/i,
  wind_nou: /_ (?:and solar|farm|turbine|power|energy|speed)/i,
};
