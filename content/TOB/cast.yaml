tobit: Tobit | A generous man, far from home in Nineveh
anna: Anna | Tobit’s hard-working wife
tobias: Tobias | The son of Tobit and Anna
neighbors-of-tobit: Neighbors | People on Tobit’s street | together
maids-of-raguel: Maidservants | Servants in Raguel’s house | together
sarah-of-ecbatana: Sarah | The only daughter of Raguel and Edna
raphael: Raphael | An angel who travels as Azarias
raguel: Raguel | Sarah’s father, Tobit’s cousin
edna: Edna | Sarah’s mother
