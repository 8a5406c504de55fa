title: Twelve days of gifts
story: A holy camp
intro: The tabernacle is new, and the twelve princes want to bring presents. Listen for the words that come around again and again, and join in!
talk: All twelve princes brought the same gift, yet the Bible tells every one in full. What does that show about how God sees your gifts?

speeches: |
  5 Accept these | god | graciously
  11 They shall offer | god

scenes:
  - from: 1
    title: Six covered wagons
    event: true
    alt: Pairs of oxen pull covered wagons up to the tabernacle, where Moses welcomes them.
  - from: 12
    title: Judah’s prince comes first
    event: true
    alt: At sunrise Nahshon, under Judah’s banner, carries a great silver platter heaped with flour, with two princes behind him.
  - from: 30
    title: A golden ladle of incense
    alt: A prince kneels and holds up a big golden ladle with sweet smoke curling from it, beside a silver bowl.
  - from: 48
    title: Rams, goats and lambs
    alt: A prince and a shepherd boy lead a parade of a bull, rams, goats and lambs toward the altar.
  - from: 66
    title: The last three princes
    alt: At dusk, three princes with three banners carry their silver bowls to Aaron.
  - from: 84
    title: A voice above the mercy seat
    event: true
    alt: Moses kneels and listens before the ark, where light shines between the cherubim, with stacks of silver dishes nearby.

echoes: |
  3 six covered wagons
  14 one golden ladle
  35 five rams
  49 one silver bowl
  68 full of incense
  89 he heard his voice

questions: |
  100 | 3 | Which animals came with the princes’ covered wagons? | Oxen | Horses | Camels | Elephants
  200 | 9 | How did the sons of Kohath carry the holy things, since they got no wagons? | On their shoulders | On donkeys | In boats | On sleds
  300 | 14 | What filled the golden ladle that each prince brought? | Incense | Honey | Pearls | Wine
  400 | 12 | Which prince brought his gift on the first day of the altar’s dedication? | Nahshon | Eliab | Gamaliel | Ahira
  500 | 13 | How many shekels did each prince’s silver bowl weigh? | Seventy | Fifty | Twenty | Ninety

puzzleWords: |
  12 Nahshon | The prince who brought the first day’s gift
  24 Zebulun | The tribe whose prince came on the third day
