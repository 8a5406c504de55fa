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
    picture: |
      desert morning wide
      tabernacle 78 back size:1.1
      ox-wagon 10 far
      ox-wagon 30 far
      ox-wagon 48 far
      ox-wagon 16 back y:73
      ox-wagon 47 back y:73
      ox-wagon 40 size:1.05 y:97 focus
      moses 87 left welcoming size:1.1
  - from: 12
    title: Judah’s prince comes first
    event: true
    alt: At sunrise Nahshon, under Judah’s banner, carries a great silver platter heaped with flour, with two princes behind him.
    picture: |
      camp dawn close
      banner 80 middle lion size:1.1
      elder 9 middle walking
      merchant 24 middle walking
      nahshon 48 offering holding:flour-platter happy focus
  - from: 30
    title: A golden ladle of incense
    alt: A prince kneels by a big golden ladle with sweet smoke curling from it, beside a silver bowl.
    picture: |
      tabernacle-court dusk close
      light-beam 64
      elizur 20 kneeling peaceful
      incense-ladle 56 size:1.8 focus
      bowl 89 color:silver size:1.3
  - from: 48
    title: Rams, goats and lambs
    alt: A prince and a shepherd boy lead a parade of a bull, rams, goats and lambs toward the altar.
    picture: |
      camp noon wide
      bronze-altar 86 middle
      bull 42 middle walking size:1.2
      elishama 66 middle walking happy size:1.2
      goat 14 middle count:3 walking
      ram 68 walking size:1.5 focus
      goat 46 walking size:1.4
      lamb 26 count:3 size:1.2 y:96
      boy 8 walking holding:crook happy size:1.2
      lamb 88 size:1.3
  - from: 66
    title: The last three princes
    alt: At dusk, three princes with three banners carry their silver platters to Aaron.
    picture: |
      desert dusk
      banner 12 middle serpent size:1.4
      banner 36 middle olive size:1.4
      banner 60 middle deer size:1.4
      ahiezer 10 offering holding:flour-platter size:0.85
      pagiel 35 offering holding:flour-platter happy size:0.85 focus
      ahira 60 offering holding:flour-platter size:0.85
      aaron 89 left vestments happy size:0.9
  - from: 84
    title: A voice above the mercy seat
    event: true
    alt: Moses kneels and listens before the ark, where light shines between the cherubim, with stacks of silver dishes nearby.
    picture: |
      most-holy-place
      ark-of-covenant 66 middle size:1.6 focus
      light 66 burst y:42
      moses 18 kneeling amazed
      twelve-dishes 68 y:97 size:0.9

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
