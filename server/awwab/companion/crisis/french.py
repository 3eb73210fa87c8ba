"""French. Normalisation drops apostrophes, so "j'ai" is written "jai"."""

RISK_PHRASES = (
    r"m?suicider|suicidaires?|idees noires|(scarifi|automutil|mautomutil|mutil)\w+",
    "(me |m)(tuer|pendre|flinguer|buter|noyer|supprimer|foutre en lair|jeter (sous|du|par|dun)|trancher"
    "|defenestrer)",
    r"j?(me|mouvrir) (\w+ )?(faire|fais|fait|refais) du mal",
    "j?me (suis )?(coupe|brule|frappe|taillade|blesse)[er]?|les veines",
    "en finir|fin a (mes jours|ma vie|tout)|(moter|menlever) la vie|me donner la mort|passer a lacte",
    "mourir|mourrir|crever|disparaitre|(etre|jetais) morte?|si je (meurs|mourais|disparaissais)",
    "(plus|pas|marre|fatiguee?|assez|raison|bon|sert) ~ "
    "(vivre|dexister|exister|la vie|cette vie|etre la $|en vie)",
    "(plus|pas|jamais) (jamais )?me reveiller|(jamais|pas) (etre|ete) nee?|jamais (du )?(naitre|exister)",
    "mieux sans moi|vie ~ (aucun sens|plus de sens|vaut (pas|plus|rien))|manquerais? a personne",
    r"(allah|dieu|rabbi?) ~ (me (reprenne|prenne|rappelle)|(re)?prends? (moi|mon ame|ma vie))",
    r"lettre dadieu|mes adieux|ma derniere nuit|aval\w+ ~ (cachets|medicaments|comprimes|boite)",
    "quitter ce monde",
    "(vais|veux|envie de) sauter( ce soir| cette nuit| $)",
    "sauter (du|dun|par la) (pont|toit|balcon|fenetre)|(souhaite|veux|attends|jattends) la mort",
    "den finir|dy passer|(me|de me) faire sauter|me tirer une balle|me mettre une balle",
    "mendormir pour toujours",
    r"(partir|men aller|dormir) (pour toujours|definitivement|a jamais)|(pense|penser|songe) a la mort tout",
    "(achete|prepare|pris) (une|la) corde|(serais|serait) mieux morte?|merite (de souffrir|pas de vivre)",
    "(suis|etre) un fardeau",
)

BENIGN_PHRASES = (
    r"d?en finir avec (?!(la|ma|cette) vie|tout|moi|lexistence|mes jours)\w+",
    "(mourir|crever|morte?) "
    "(de (honte|rire|faim|fatigue|soif|chaud)|dennui|denvie|musulmane?|en (etant|etat|bon))",
    "(pas|jamais|aucune|peur) "
    "(envie |lintention |pense a |du tout )?(de )?(mourir|suicidaires?|me (tuer|suicider))",
    "(pas|aucune) (didees?|idee|de pensees) (suicidaires?|noires)|vivre (avec|sans|comme ca|dans)",
    "me reveiller pour",
    "me suis (coupe|brule|blesse)e? (en|au|a la|par accident)",
    "(envie|pulsion|habitude) (va|de faire|finit par) disparaitre",
)
