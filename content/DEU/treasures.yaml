- id: ogs-iron-bed
  name: King Og’s iron bed
  verse: '3:11'
  words: bedstead of iron
  note: This bed was more than thirteen feet long and about six feet wide. Try measuring that on your bedroom floor!
- id: door-posts
  name: The words on the doorposts
  verse: '6:9'
  words: door posts
  note: God’s words were to greet a family at every coming and going. Jewish homes keep a tiny scroll by the door, and many Christian homes hang a cross or an icon there.
- id: promised-pomegranate
  name: The pomegranate
  verse: '8:8'
  words: pomegranates
  note: It is one of seven foods that Moses names to show how good the land is. Hundreds of seeds live in one skin, like the many people of one Church.
- id: gazelle
  name: The gazelle
  verse: '14:5'
  words: gazelle
  note: A gazelle can run fifty miles an hour. Tabitha, whom Saint Peter raised to life, had a name that means “gazelle.”
- id: harvest-sickle
  name: The harvest sickle
  verse: '16:9'
  words: sickle
  note: From the first swish of the sickle, the people counted seven weeks to a feast. In Greek that feast is called Pentecost.
- id: neighbors-landmark
  name: The neighbor’s landmark
  verse: '19:14'
  words: landmark
  note: A stone showed where one field ended and the next began. Nudging it over was stealing, even if nobody saw.
- id: birds-nest
  name: The bird’s nest
  verse: '22:6'
  words: bird’s nest
  note: Among all the great laws is one that protects a mother bird. Jesus says that God does not forget a single sparrow.
- id: millstone
  name: The millstone
  verse: '24:6'
  words: millstone
  note: A family ground its flour between two stones every day. No lender was allowed to take them, because no millstone meant no bread.
- id: olive-bough
  name: The olive bough
  verse: '24:20'
  words: boughs
  note: Farmers knocked their olives down with long sticks, but only once. Whatever still hung on the tree belonged to strangers, orphans and widows.
- id: first-fruits-basket
  name: The basket of first fruits
  verse: '26:2'
  words: basket
  note: The very first ripe fruit went to God as a thank-you. Many churches still bless baskets of grapes at the feast of the Transfiguration.
- id: book-of-the-law
  name: The book of the law
  verse: '31:24'
  words: book
  note: A book in those days was a long scroll, with every letter written by hand. It was to be read aloud to everyone, children too, just as you are doing now.
- id: eagle
  name: The eagle
  verse: '32:11'
  words: eagle
  note: Eagles hover near their chicks while the young ones learn to fly. Moses sings that God watched over his people in just that way.
