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
  - from: 16
    title: Camp after camp
    alt: A dotted trail winds over the dunes from one little tent to the next, and a family with a donkey follows it.
  - from: 38
    title: From Mount Hor to the river
    alt: Travelers come down from the mountains and pitch their last tent beside the Jordan.
  - from: 50
    title: When you cross over
    alt: Moses points across the river at hills where stone idols stand among thorn bushes.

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
