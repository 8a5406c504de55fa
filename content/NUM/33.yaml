title: Every stop on the way
story: At the edge of the Jordan
intro: The long journey is almost over. Moses looks back and writes down every place where Israel pitched its tents.
talk: Moses wrote down every place God had brought them through. Which places would be on our family’s list?

speeches: |
  51-56 Speak to the children ... | god | solemnly

scenes:
  - from: 1
    title: Moses writes it all down
    alt: Old Moses writes on a long scroll, remembering the pyramids, the sea and the palm trees of Elim.
    picture: |
      tent-interior night
      dream 62 focus
      pyramid in:dream
      breaking-wave in:dream
      palm in:dream
      moses 20 sitting holding:pen-and-ink peaceful size:1.15
      scroll 58 size:2.2
      lamp 84
  - from: 16
    title: Camp after camp
    alt: A dotted trail winds over the dunes from one little tent to the next, and a family with a donkey follows it.
    picture: |
      desert wide
      campsite-trail
      donkey 24 loaded walking y:95
      woman 46 walking happy y:95 size:0.9
      boy 60 pointing joyful y:95 focus
  - from: 38
    title: From Mount Hor to the river
    alt: Travelers with a loaded camel reach their last tent beside the Jordan, with Jericho across the water.
    picture: |
      river sunset wide
      city 72 back
      palm 44 back
      tent 78 size:0.55
      camel 14 loaded walking
      man 36 pointing joyful size:1.15 focus
      girl 52 dancing size:1.15
  - from: 50
    title: When you cross over
    alt: Moses points across the river at hills where stone idols stand among thorn bushes.
    picture: |
      river cloudy
      moses 18 pointing stern focus
      idol 56 back size:2
      idol 82 back size:2.3
      thornbush 68 back size:1.3
      thornbush 94 back size:1.3
      thornbush 44 back
      thornbush 80

echoes: |
  2 Moses wrote
  9 twelve springs of water
  49 by the Jordan

questions: |
  100 | 2 | Who wrote down all the stops on Israel’s journey? | Moses | Pharaoh | Balaam | Miriam
  200 | 9 | Which trees grew by the twelve springs at Elim? | Palm | Apple | Pine | Oak
  300 | 3 | From which city did Israel’s list of journeys begin? | Rameses | Jericho | Hebron | Kadesh
  400 | 38 | On which mountain did Aaron die? | Hor | Nebo | Sinai | Shepher
  500 | 39 | How old was Aaron when he died? | One hundred twenty-three | One hundred ten | One hundred thirty-seven | One hundred forty-seven

puzzleWords: |
  9 Elim | The camp with seventy palm trees
  3 Rameses | The city where the journey began
