title: Walk in my ways
story: A holy people
intro: Egypt is behind the people and Canaan is ahead, and God does not want them to copy either. He gives laws that keep marriages and children safe.
talk: God told his people not to copy the wrong things that others did. What could you say when someone tells you, “But everybody does it”?
speeches: |
  2-5 Speak to the children ... | god | with authority
  6-23 None of you ... | god | gravely
  24-30 Don’t defile ... | god | warning
scenes:
  - from: 1
    title: Not like Egypt, not like Canaan
    alt: A family walks a sunlit path between the pyramids of Egypt and a city of Canaan.
    picture: |
      desert morning wide
      pyramid 16 back
      city 84 back size:0.7
      light-beam 50
      man 38 walking happy holding:staff size:1.3 focus
      woman 60 cradling happy holding:baby size:1.3
      boy 78 walking joyful size:1.3
      sphinx 14 middle size:0.5
      idol 92 middle
  - from: 6
    title: Every family kept safe
    alt: A grandfather, parents, a girl and a baby gather safely around the fire outside their tent.
    picture: |
      camp night
      tent 50 back size:1.5
      elder 12 seated happy
      woman 32 cradling happy holding:baby focus
      campfire 52 size:0.8 y:97
      girl 69 left sitting joyful
      man 87 left speaking happy
  - from: 24
    title: Do not spoil the land
    alt: People leave a withered land of dead trees and idols under a dark sky.
    picture: |
      wilderness afternoon cloudy
      oak 22 middle bare
      idol 12
      fallen-idol 36
      man 63 carrying sad holding:bundle focus
      woman 87 walking sad
      asherah-pole 46 back
      withered-grain 46
notes: |
  6-23 | sexual | God gives laws that honor marriage and protect children and everyone in a family from harm.
echoes: |
  4 walk in them
  30 the LORD your God
questions: |
  100 | 3 | God told Israel not to copy the ways of which land, where they used to live? | Egypt | Moab | Babylon | Edom
  200 | 3 | God told Israel not to copy the ways of which land, where he was bringing them? | Canaan | Midian | Assyria | Persia
  300 | 4 | Which word completes God’s command, “You shall keep my statutes and … in them”? | Walk | Rest | Hide | Sing
  400 | 5 | What did God promise about a man who does his statutes and ordinances? | He shall live in them | He shall grow rich by them | He shall rule by them | He shall be praised for them
  500 | 25 | What did God say that the defiled land did to its inhabitants? | Vomited them out | Swallowed them up | Hid them away | Lulled them to sleep
puzzleWords: |
  3 Canaan | The land ahead, whose ways Israel must not copy
  3 Egypt | The land behind, where Israel used to live
